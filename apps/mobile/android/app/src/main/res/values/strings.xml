<resources>
    <string name="app_name" translatable="false">Save Search</string>
    <string name="notification_channel_name">Reminders and digests</string>
</resources>
