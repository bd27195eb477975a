<resources>
    <string name="notification_channel_name">Rappels et récapitulatifs</string>
</resources>
