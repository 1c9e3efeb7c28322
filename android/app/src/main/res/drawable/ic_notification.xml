<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <group
        android:translateX="-16"
        android:translateY="-15">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M24 74V44a24 24 0 0 1 48 0v30H62V44a14 14 0 0 0-28 0v30z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M45.5 50h5L58 74H38z" />
    </group>
</vector>
