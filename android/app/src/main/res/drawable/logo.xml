<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:fillColor="@color/brand"
        android:pathData="M22 0h52a22 22 0 0 1 22 22v52a22 22 0 0 1-22 22H22A22 22 0 0 1 0 74V22A22 22 0 0 1 22 0z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M24 74V44a24 24 0 0 1 48 0v30H62V44a14 14 0 0 0-28 0v30z" />
    <path
        android:fillColor="#FFD54A"
        android:pathData="M45.5 50h5L58 74H38z" />
</vector>
