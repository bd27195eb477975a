<resources>
    <string name="notification_channel_name">Herinneringen en overzichten</string>
</resources>
