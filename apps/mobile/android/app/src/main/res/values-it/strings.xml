<resources>
    <string name="notification_channel_name">Promemoria e riepiloghi</string>
</resources>
