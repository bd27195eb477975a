<resources>
    <string name="notification_channel_name">التذكيرات والملخصات</string>
</resources>
