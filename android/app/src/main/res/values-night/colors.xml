<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#000000</color>
    <color name="text_primary">#FFFFFF</color>
    <bool name="has_light_background">false</bool>
</resources>
