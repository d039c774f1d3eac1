<!-- The paths of resources/icon.svg, on the 108 dp grid of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path android:fillColor="#CC2D15" android:pathData="M32 34h14.2a2 2 0 0 1 1.5 .7l2.9 3.3h25.4a2 2 0 0 1 2 2v2.5h-48v-6.5a2 2 0 0 1 2 -2z"/>
  <path android:fillColor="#FF492F" android:fillType="evenOdd" android:pathData="M30 44.5h48v27.5a2 2 0 0 1 -2 2h-44a2 2 0 0 1 -2 -2zM43.5 59.6l7.3 7.3l13.7 -13.7l-2.9 -2.9l-10.8 10.8l-4.4 -4.4z"/>
</vector>
