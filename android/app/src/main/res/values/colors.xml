<!-- The same values as in src/libs/theme/colors.json. -->
<resources>
    <color name="background">#0D0D1A</color>
    <color name="primary">#42A59F</color>
</resources>
