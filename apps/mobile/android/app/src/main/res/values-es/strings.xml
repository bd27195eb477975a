<resources>
    <string name="notification_channel_name">Recordatorios y resúmenes</string>
</resources>
