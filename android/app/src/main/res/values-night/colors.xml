<resources>
    <color name="page">#0F1719</color>
    <color name="accent">#3CC7C4</color>
</resources>
