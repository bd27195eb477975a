<resources>
    <!-- The glyph of assets/icon.svg. -->
    <string name="logo_path" translatable="false">M43,30h22a6,6 0 0 1 6,6v39a2.5,2.5 0 0 1 -3.8,2.1L54,69l-13.2,8.1A2.5,2.5 0 0 1 37,75V36a6,6 0 0 1 6,-6z M60.19,52.13L63.83,55.77A1.6,1.6 0 0 1 61.57,58.03L57.93,54.39A9,9 0 1 1 60.19,52.13z M47,47a5.8,5.8 0 1 0 11.6,0a5.8,5.8 0 1 0 -11.6,0z</string>
</resources>
