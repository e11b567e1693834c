<resources>
    <color name="accent">#52D1AE</color>
    <color name="background">#000000</color>
    <color name="surface">#1C1C1E</color>
</resources>
