<resources>
    <string name="app_name">Beamdeck</string>
</resources>
