<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/paper"/>
  <foreground android:drawable="@drawable/folder_mark"/>
  <!-- Themed icons use only the shape, and the tick is a hole in it. -->
  <monochrome android:drawable="@drawable/folder_mark"/>
</adaptive-icon>
