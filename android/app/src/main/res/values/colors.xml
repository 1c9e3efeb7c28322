<resources>
    <color name="brand">#0E64D3</color>
    <color name="primary">#0E64D3</color>
    <color name="surface">#FFFFFF</color>
</resources>
