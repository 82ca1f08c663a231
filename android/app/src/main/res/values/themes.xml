<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="Theme.Fourleaf" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/control</item>
        <item name="android:editTextBackground">@drawable/edit_text_background</item>
        <item name="android:navigationBarColor">@color/page</item>
        <item name="android:statusBarColor">@color/page</item>
        <item name="android:windowBackground">@color/page</item>
        <item name="android:windowLightNavigationBar" tools:targetApi="27">@bool/is_light_theme</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
    </style>

    <style name="Theme.Fourleaf.Launch">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
