<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="104"
  android:viewportHeight="104">
  <group android:translateX="-15" android:translateY="-13">
    <path android:fillColor="#FFFFFFFF" android:pathData="M34 81 56 69 74 86 92 90 103 83V94L81 107 34 92Z" />
    <path android:fillColor="#FFFFFFFF" android:pathData="M91 61 80 37 80 24 87 35ZM96 63 98 41 104 30 105 43ZM101 68 107 56 114 52 111 60Z" />
    <group android:translateX="57" android:translateY="52" android:rotation="40">
      <path android:fillColor="#FFFFFFFF" android:pathData="M-46 0 -41 -5 -38 -2.6H-26L-29 -16 -20 -12V-10.5H32L48 -9Q42 9 24 11.5H-20V12L-29 16 -26 2.6H-38L-41 5Z" />
    </group>
  </group>
</vector>
