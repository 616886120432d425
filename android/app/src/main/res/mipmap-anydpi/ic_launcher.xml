<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@drawable/ic_launcher_background" />
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <!-- A themed icon uses the alpha channel only, and the foreground's details are cut-outs. -->
    <monochrome android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>
