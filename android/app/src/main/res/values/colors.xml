<resources>
    <color name="brand">#0A9F9D</color>
    <color name="page">#E9F0F4</color>
    <color name="accent">#077A78</color>
</resources>
