<resources>
    <string name="notification_channel_name">रिमाइंडर और सारांश</string>
</resources>
