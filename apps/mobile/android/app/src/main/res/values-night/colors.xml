<resources>
    <color name="background">#0E1311</color>
    <color name="accent">#55D3A0</color>
</resources>
