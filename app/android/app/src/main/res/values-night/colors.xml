<resources>
    <color name="background">#1E1E1E</color>
</resources>
