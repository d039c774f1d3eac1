<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <!-- Without it, Android refuses the app any socket, whatever its libraries try. -->
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
