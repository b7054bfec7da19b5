<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/background" />
    <foreground android:drawable="@drawable/beamdeck_mark" />
    <monochrome android:drawable="@drawable/beamdeck_mark" />
</adaptive-icon>
