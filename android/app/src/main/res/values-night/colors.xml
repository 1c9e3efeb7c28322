<resources>
    <color name="primary">#67AEFF</color>
    <color name="surface">#16181C</color>
</resources>
