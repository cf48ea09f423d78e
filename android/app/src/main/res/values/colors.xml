<!-- As in src/theme/palettes.ts. -->
<resources>
    <color name="ground">#F4F5F7</color>
    <color name="accent">#0B7A43</color>
    <color name="icon_ground">#0B7A43</color>
</resources>
