<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="56"
    android:viewportHeight="56">
    <group android:translateX="-26" android:translateY="-26">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="@string/logo_path" />
    </group>
</vector>
