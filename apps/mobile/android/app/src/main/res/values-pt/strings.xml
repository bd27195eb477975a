<resources>
    <string name="notification_channel_name">Lembretes e resumos</string>
</resources>
