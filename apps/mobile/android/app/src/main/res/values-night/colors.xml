<resources>
    <color name="background">#000000</color>
    <color name="accent">#0A84FF</color>
</resources>
