<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <!-- Debug builds load their JavaScript from Metro. -->
  <uses-permission android:name="android.permission.INTERNET"/>

  <application android:usesCleartextTraffic="true" tools:replace="android:usesCleartextTraffic" tools:targetApi="28"/>
</manifest>
