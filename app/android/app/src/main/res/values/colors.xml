<resources>
    <color name="accent">#0085FF</color>
    <color name="background">#F0F5F9</color>
    <color name="night_bottom">#33245E</color>
    <color name="night_top">#0D1B3E</color>
</resources>
