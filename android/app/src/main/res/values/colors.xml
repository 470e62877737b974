<resources>
    <color name="accent">#B20000</color>
    <color name="ground">#F0F4F7</color>
</resources>
