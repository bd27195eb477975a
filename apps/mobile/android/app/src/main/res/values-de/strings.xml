<resources>
    <string name="notification_channel_name">Erinnerungen und Tagesübersichten</string>
</resources>
