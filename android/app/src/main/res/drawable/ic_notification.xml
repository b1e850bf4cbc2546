<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M13,3h22a5,5 0,0 1,5 5v34.5a2,2 0,0 1,-3.1 1.7L24,36l-12.9,8.2A2,2 0,0 1,8 42.5V8a5,5 0,0 1,5 -5z M15,17a1.5,1.5 0,0 1,3 0v5a1.5,1.5 0,0 1,-3 0z M20,12a1.5,1.5 0,0 1,3 0v15a1.5,1.5 0,0 1,-3 0z M25,15a1.5,1.5 0,0 1,3 0v9a1.5,1.5 0,0 1,-3 0z M30,18a1.5,1.5 0,0 1,3 0v3a1.5,1.5 0,0 1,-3 0z" />
</vector>
