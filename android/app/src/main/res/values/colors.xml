<resources>
    <color name="brand_green">#1D4D3A</color>
    <color name="primary">#1D4D3A</color>
    <color name="background">#FBFAF6</color>
</resources>
