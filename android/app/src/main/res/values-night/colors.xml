<resources>
    <color name="ground">#000000</color>
    <color name="accent">#34D17B</color>
</resources>
