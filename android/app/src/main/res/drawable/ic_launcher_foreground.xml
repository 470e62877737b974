<!-- The nozzle, its jet and the plate, inside the 66 dp circle that every launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22" android:translateY="22">
        <path android:fillColor="#FFFFFF" android:pathData="M24 10h16v12l-5 9h-6l-5-9z" />
        <path android:fillColor="#FFD166" android:pathData="M30 34h4l-2 20z" />
        <path android:fillColor="#FFFFFF" android:pathData="M10 43h18v6H10z M36 43h18v6H36z" />
    </group>
</vector>
