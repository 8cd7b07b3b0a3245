<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="120dp"
    android:height="120dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path android:name="halo" android:pathData="M0,50 a50,50 0 0 1 100,0 a50,50 0 0 1 -100,0 z">
        <aapt:attr name="android:fillColor">
            <gradient android:type="radial" android:centerX="50" android:centerY="50" android:gradientRadius="50">
                <item android:offset="0.7" android:color="#474F5BE8" />
                <item android:offset="1" android:color="#004F5BE8" />
            </gradient>
        </aapt:attr>
    </path>
    <path android:name="sphere" android:pathData="M11,50 a39,39 0 0 1 78,0 a39,39 0 0 1 -78,0 z" android:fillColor="#4F5BE8" />
    <path android:name="cyan" android:pathData="M11,50 a39,39 0 0 1 78,0 a39,39 0 0 1 -78,0 z">
        <aapt:attr name="android:fillColor">
            <gradient android:type="radial" android:centerX="26" android:centerY="36" android:gradientRadius="44">
                <item android:offset="0" android:color="#FF4FD2F0" />
                <item android:offset="1" android:color="#004FD2F0" />
            </gradient>
        </aapt:attr>
    </path>
    <path android:name="violet" android:pathData="M11,50 a39,39 0 0 1 78,0 a39,39 0 0 1 -78,0 z">
        <aapt:attr name="android:fillColor">
            <gradient android:type="radial" android:centerX="72" android:centerY="72" android:gradientRadius="44">
                <item android:offset="0" android:color="#FFA56BFF" />
                <item android:offset="1" android:color="#00A56BFF" />
            </gradient>
        </aapt:attr>
    </path>
    <path android:name="highlight" android:pathData="M11,50 a39,39 0 0 1 78,0 a39,39 0 0 1 -78,0 z">
        <aapt:attr name="android:fillColor">
            <gradient android:type="radial" android:centerX="39" android:centerY="27" android:gradientRadius="16">
                <item android:offset="0" android:color="#CCFFFFFF" />
                <item android:offset="1" android:color="#00FFFFFF" />
            </gradient>
        </aapt:attr>
    </path>
</vector>
