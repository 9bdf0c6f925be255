<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="270" android:startColor="@color/night_top" android:endColor="@color/night_bottom" />
</shape>
