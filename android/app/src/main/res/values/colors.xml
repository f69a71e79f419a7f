<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#FFFFFF</color>
    <color name="text_primary">#000000</color>
    <bool name="has_light_background">true</bool>
</resources>
