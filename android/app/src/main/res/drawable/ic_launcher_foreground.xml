<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="30"
        android:translateY="31">
        <path
            android:fillColor="#FFB627"
            android:pathData="M13,3h22a5,5 0,0 1,5 5v34.5a2,2 0,0 1,-3.1 1.7L24,36l-12.9,8.2A2,2 0,0 1,8 42.5V8a5,5 0,0 1,5 -5z" />
        <path
            android:pathData="M16.5,17v5M21.5,12v15M26.5,15v9M31.5,18v3"
            android:strokeColor="#1A1200"
            android:strokeLineCap="round"
            android:strokeWidth="3" />
    </group>
</vector>
