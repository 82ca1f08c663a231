<resources>

    <style name="Theme.Fourleaf.Launch">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_logo</item>
        <item name="android:windowSplashScreenBackground">@color/page</item>
    </style>
</resources>
