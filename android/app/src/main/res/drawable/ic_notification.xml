<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="56"
    android:viewportHeight="56">
    <group android:translateX="-8" android:translateY="-8">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M36,10.5 C25.2,10.5 16.5,19.2 16.5,30 C16.5,42.5 28.2,53.6 36,62 C43.8,53.6 55.5,42.5 55.5,30 C55.5,19.2 46.8,10.5 36,10.5 Z M32.75,22.5 a3.25,3.25 0 0 1 6.5,0 v4.25 h4.25 a3.25,3.25 0 0 1 0,6.5 h-4.25 v4.25 a3.25,3.25 0 0 1 -6.5,0 v-4.25 h-4.25 a3.25,3.25 0 0 1 0,-6.5 h4.25 Z" />
    </group>
</vector>
