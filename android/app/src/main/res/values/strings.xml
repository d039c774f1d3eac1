<resources>
  <string name="app_name">Offline Folder Organizer</string>
</resources>
