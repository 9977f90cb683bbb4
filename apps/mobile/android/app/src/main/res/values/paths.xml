<resources>
    <!-- The map pin and its rounded square, centered in the 108 x 108 viewport of an adaptive icon. -->
    <string name="pin_path" translatable="false">M54,33c-8.84,0 -16,7.03 -16,15.7c0,9.6 9.6,21.3 14,25.8a2.8,2.8 0,0 0,4 0c4.4,-4.5 14,-16.2 14,-25.8c0,-8.67 -7.16,-15.7 -16,-15.7zM54,43a6,6 0,0 1,0 12a6,6 0,0 1,0 -12z</string>
    <string name="tile_path" translatable="false">M37,18h34a19,19 0,0 1,19 19v34a19,19 0,0 1,-19 19h-34a19,19 0,0 1,-19 -19v-34a19,19 0,0 1,19 -19z</string>
</resources>
