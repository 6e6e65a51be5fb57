<resources>
    <color name="primary">#9BD3B4</color>
    <color name="background">#0F1512</color>
</resources>
