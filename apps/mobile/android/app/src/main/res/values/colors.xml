<resources>
    <color name="background">#FFFFFF</color>
    <color name="accent">#007AFF</color>
</resources>
