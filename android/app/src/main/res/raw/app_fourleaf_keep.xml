<?xml version="1.0" encoding="utf-8"?>
<!--
  Only JavaScript names this drawable, so the resource shrinker finds no reference to it.
  The file is not keep.xml because React Native generates one for the bundle's assets.
-->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_notification" />
