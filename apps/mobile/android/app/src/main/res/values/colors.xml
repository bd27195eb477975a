<resources>
    <color name="background">#F7F5F0</color>
    <color name="accent">#0A7350</color>
</resources>
