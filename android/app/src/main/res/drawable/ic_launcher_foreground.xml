<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.75"
        android:scaleY="0.75"
        android:translateX="18"
        android:translateY="18">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M24 74V44a24 24 0 0 1 48 0v30H62V44a14 14 0 0 0-28 0v30z" />
        <path
            android:fillColor="#FFD54A"
            android:pathData="M45.5 50h5L58 74H38z" />
    </group>
</vector>
