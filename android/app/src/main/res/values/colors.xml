<resources>
    <color name="background">#0C0D10</color>
    <color name="accent">#FFB627</color>
</resources>
