<!-- The lifebuoy of the app's Panic help button. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="#FDCDB4"
        android:pathData="M2,24 a22,22 0 1,0 44,0 a22,22 0 1,0 -44,0 Z" />
    <path
        android:pathData="M13,24 a11,11 0 1,0 22,0 a11,11 0 1,0 -22,0 Z M19,24 a5,5 0 1,0 10,0 a5,5 0 1,0 -10,0 Z"
        android:strokeColor="#7F1D1D"
        android:strokeWidth="2" />
    <path
        android:pathData="M24,13 v6 M24,29 v6 M13,24 h6 M29,24 h6"
        android:strokeColor="#7F1D1D"
        android:strokeWidth="4.5" />
</vector>
