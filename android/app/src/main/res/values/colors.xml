<resources>
    <!-- These three and their night values match app/theme. -->
    <color name="accent">#0B6B57</color>
    <color name="background">#F2F2F6</color>
    <color name="surface">#FFFFFF</color>

    <color name="icon_background">#0B4F42</color>
    <color name="icon_foreground">#EBCB85</color>
</resources>
