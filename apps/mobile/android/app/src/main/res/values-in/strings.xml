<resources>
    <string name="notification_channel_name">Pengingat dan ringkasan</string>
</resources>
