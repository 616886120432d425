<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:name="guide"
        android:pathData="M31,41v-3a6,6 0 0 1 6,-6h4M67,32h4a6,6 0 0 1 6,6v3M77,67v3a6,6 0 0 1 -6,6h-4M41,76h-4a6,6 0 0 1 -6,-6v-3"
        android:strokeWidth="3.2"
        android:strokeColor="@color/accent"
        android:strokeLineCap="round" />
    <path
        android:name="body"
        android:fillColor="#F5F7FB"
        android:fillType="evenOdd"
        android:pathData="M29.4,47.6L35.6,49.2C40.5,46 45,43.6 51,43.6C56.5,43.6 59.6,45.9 64.2,49.8C70,50.3 75.2,51.6 77.9,53.4C79,54.2 79.4,55.3 79.4,56.6V58.4Q79.4,60 77.8,60H74.2A6.3,6.3 0 1 0 61.8,60H46.7A6.3,6.3 0 1 0 34.3,60L30.8,59.2Q29.2,58.8 29.2,57.2L29.6,51.4L28.7,48.4Q28.5,47.4 29.4,47.6ZM41,49.2C43.8,47.3 46,46.1 48.6,45.8L48,49.7ZM50.4,45.7C54.8,45.6 57.2,47.2 60.8,50.4L49.8,49.8Z" />
    <path
        android:name="wheels"
        android:fillColor="#FFCB57"
        android:fillType="evenOdd"
        android:pathData="M35.6,58.9a4.9,4.9 0 1 0 9.8,0a4.9,4.9 0 1 0 -9.8,0ZM38.3,58.9a2.2,2.2 0 1 0 4.4,0a2.2,2.2 0 1 0 -4.4,0ZM63.1,58.9a4.9,4.9 0 1 0 9.8,0a4.9,4.9 0 1 0 -9.8,0ZM65.8,58.9a2.2,2.2 0 1 0 4.4,0a2.2,2.2 0 1 0 -4.4,0Z" />
</vector>
