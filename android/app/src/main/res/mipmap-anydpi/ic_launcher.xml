<!-- For Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="4" android:translateY="4">
        <path android:fillColor="#B20000" android:pathData="M14 0h36a14 14 0 0 1 14 14v36a14 14 0 0 1 -14 14H14a14 14 0 0 1 -14 -14V14a14 14 0 0 1 14 -14z" />
        <path android:fillColor="#FFFFFF" android:pathData="M24 10h16v12l-5 9h-6l-5-9z" />
        <path android:fillColor="#FFD166" android:pathData="M30 34h4l-2 20z" />
        <path android:fillColor="#FFFFFF" android:pathData="M10 43h18v6H10z M36 43h18v6H36z" />
    </group>
</vector>
