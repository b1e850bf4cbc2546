<resources xmlns:tools="http://schemas.android.com/tools">
    <!-- react-native-video hard-codes this media3 drawable as its notification's small icon. -->
    <drawable name="media3_icon_circular_play" tools:override="true">@drawable/ic_notification</drawable>
</resources>
